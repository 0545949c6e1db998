export { del, get, keys, set, update } from 'idb-keyval';
