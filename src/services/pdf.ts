export interface PdfService {
  /**
   * Prints the page to an A4 file in the exports folder, replacing one of the same
   * name, and gives its uri. `name` is ASCII and has no extension. One job at a time.
   */
  render(html: string, name: string): Promise<string>;
}
