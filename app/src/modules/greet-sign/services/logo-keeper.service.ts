export class LogoKeeper {
  start(): void {}
}
