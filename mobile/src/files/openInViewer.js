import { router } from 'expo-router';
import { path } from '../api/client.js';

export const openInViewer = (file) => router.push(path`/file/${file.id}`);
