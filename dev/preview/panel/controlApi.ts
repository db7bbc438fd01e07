import axios from 'axios';

/** The client of the endpoints under /dev. */
export const controlApi = axios.create({ baseURL: '/dev' });
