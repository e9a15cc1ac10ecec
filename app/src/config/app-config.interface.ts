export interface AppConfig {
  serverUrl: string;
  version: string;
}
