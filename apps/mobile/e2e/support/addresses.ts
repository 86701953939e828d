export const API_HOST = "127.0.0.1:8190";
export const SITE_PORT = 8191;
