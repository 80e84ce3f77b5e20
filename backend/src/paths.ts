// This file and the bundles in dist/ are both one level below backend/.
import { fileURLToPath } from 'node:url';

export const OPENAPI_PATH = fileURLToPath(new URL('../openapi.yaml', import.meta.url));
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));
