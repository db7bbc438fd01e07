/** How the simulator treats one tag's commands, with the panel's labels. */
export const BARRIER_MODES = {
  normal: 'Opens',
  no_car: 'Sees no car (409)',
  silent: 'Stays silent',
  answer_withheld: 'Opens, but does not answer',
  connection_reset: 'Opens, then drops the connection',
  proxy_timeout: 'Answers 504',
};

export type BarrierMode = keyof typeof BARRIER_MODES;
