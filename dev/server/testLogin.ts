export const TEST_LOGIN = { login: 'editor', password: 'prumo-dev-editor' };
