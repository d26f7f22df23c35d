import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(PROJECT_ROOT, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
