/** The shape that React Native's FormData accepts as a file. */
export interface PickedImage {
  uri: string;
  name: string;
  type: string;
}

export interface ImagePicker {
  /** Resolves to at most `maxCount` images, and to none if the user cancels. */
  pickImages: (maxCount: number) => Promise<PickedImage[]>;
}
