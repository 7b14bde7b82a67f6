/** A remote image that fills its parent and is cached on disk. */
export interface CachedImageProps {
  url: string;
  resizeMode: 'cover' | 'contain';
  onLoad?: () => void;
  onError?: () => void;
}
