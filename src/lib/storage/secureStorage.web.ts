export { cacheStorage as secureStorage } from './cacheStorage';
