export { tryLockFolder, withFolderLock } from './folder-lock';
