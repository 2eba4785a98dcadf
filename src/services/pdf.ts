export interface PdfService {
  /** Prints the page to an A4 file and gives its uri. `name` has no extension. */
  render(html: string, name: string): Promise<string>;
}
