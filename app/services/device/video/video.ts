/** A player that fills its parent and starts when it mounts. */
export interface VideoPlayerProps {
  /** A YouTube video id. */
  videoId: string;
  /** Called when the player fails to load, or the video is removed, private or not embeddable. */
  onError: () => void;
}
