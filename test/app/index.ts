export { enterText, pressButton, selectOption, setSwitch } from './interactions';
export { createOwnedReferral } from './referralFixture';
export { renderApp } from './renderApp';
export { createTestServer, type TestServer } from './testServer';
export { createTestServices } from './testServices';
export { advanceTime, enableFakeTimers, waitUntilCached } from './waits';
