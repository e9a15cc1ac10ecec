import type { ErrorCode } from '@landau/contract';

export function refuse(code: ErrorCode, message: string): never {
  throw { code, message };
}
