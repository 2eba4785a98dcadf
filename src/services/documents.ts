export interface DocumentPicker {
  /** A readable local copy of the chosen file, or undefined when the user cancels. */
  pick(): Promise<{uri: string; name: string} | undefined>;
}
