import { printAsync } from 'expo-print';
import { writeCachedFile } from './saveFile';

export const printFile = (file) => printAsync({ uri: writeCachedFile(file) });
