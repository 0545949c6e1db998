import { vault } from './vault';

/** Throws while the keychain is locked. That is no reason to sign out. */
export const readToken = vault.read;
export const saveToken = vault.write;
export const clearToken = vault.clear;
