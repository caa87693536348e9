const STORED_URL_PREFIX = 'memory://';

export function toStoredUrl(mediaPath: string): string {
  return STORED_URL_PREFIX + mediaPath;
}

export function toMediaPath(storedUrl: string): string {
  if (!storedUrl.startsWith(STORED_URL_PREFIX)) {
    throw new Error(`storedUrl must start with ${STORED_URL_PREFIX}, received ${storedUrl}`);
  }
  return storedUrl.slice(STORED_URL_PREFIX.length);
}

export function getFileUrl(baseUrl: string, mediaPath: string): string {
  return `${baseUrl}/files/${mediaPath.split('/').map(encodeURIComponent).join('/')}`;
}
