/** In points, of which an inch has 72. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

/** A document to print. */
export interface PrintJob {
  /** Of the PDF, where the platform lets the app name it. */
  fileName: string;
  paper: Paper;
  /** The markup inside `<body>`. It must have no inline style, which a browser's content security policy would block. */
  html: string;
  css: string;
}

export interface Printer {
  /**
   * A phone makes a PDF and offers it to the share sheet. A browser opens its print
   * dialog. Once `signal` is aborted, nothing more is shown or kept in the page.
   */
  print(job: PrintJob, signal: AbortSignal): Promise<void>;
}
