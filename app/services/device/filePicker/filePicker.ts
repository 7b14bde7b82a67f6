/** The shape that React Native's FormData accepts as a file. */
export interface PickedFile {
  uri: string;
  name: string;
  type: string;
}

export interface FilePicker {
  /** Offers XLSX and CSV files. Resolves to `null` if the user cancels. */
  pickSpreadsheet: () => Promise<PickedFile | null>;
}
