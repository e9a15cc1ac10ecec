export * from './use-format.hook';
export * from './use-observable.hook';
export * from './use-refresh.hook';
export * from './use-shift.hook';
export * from './use-stack.hook';
export * from './use-submit.hook';
