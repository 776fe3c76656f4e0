import app from '../../../app.json';

export const serverUrl: string = app.serverUrl;
