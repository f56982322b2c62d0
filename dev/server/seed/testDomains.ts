// `.test` is reserved by RFC 2606, so these addresses can never reach a real mailbox.
export const MAIN_CAMPUS_DOMAIN = 'campus.test';
export const EMPTY_CAMPUS_DOMAIN = 'northfield.test';
