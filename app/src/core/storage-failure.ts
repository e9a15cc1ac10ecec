export class StorageFailure extends Error {
  constructor() {
    super('Your phone could not save this. Free up some space and try again');
  }
}
