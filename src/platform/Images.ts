export interface Images {
  /**
   * Writes an upright JPEG copy of the `file://` photo, without metadata, whose long edge is
   * `longEdgePixels`. The caller owns the file at the returned URI. Resolves to null when the
   * photo is no larger than that; rejects with `IMAGE_UNREADABLE` when it cannot be decoded.
   */
  resizePhoto(sourceUri: string, longEdgePixels: number): Promise<string | null>;
  /** Returns a URI that an image view can show, or null when there is no picture. */
  getThumbnailUri(sourceUri: string, mediaType: 'photo' | 'video'): Promise<string | null>;
}
