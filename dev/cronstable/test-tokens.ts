/** Access tokens for the daemons that tests start on loopback. */
export const TEST_TOKENS = {
  full: 'nightjar-test-token-full',
  viewOnly: 'nightjar-test-token-view',
};
