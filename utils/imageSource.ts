// Image sources whose cache entry outlives a URL's signature.

/** The cache key omits the query string, so a re-signed URL does not download the image again. */
export function createImageSource(url: string): { uri: string; cacheKey: string } {
  return { uri: url, cacheKey: url.replace(/\?.*$/, '') };
}
