export const support = {};

export const supportErrors = {};
