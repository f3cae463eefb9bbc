/** A phone runs one copy of the app, so there is nobody to tell. */
export function announceMemberChange(): void {}
