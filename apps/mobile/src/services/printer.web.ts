import type { Printer } from "./Services";

/** Kept until the next export, because `print` returns before the dialog closes in mobile browsers. */
let previousFrame: HTMLIFrameElement | undefined;

async function loadFrame(html: string): Promise<Window> {
  previousFrame?.remove();
  const frame = document.createElement("iframe");
  previousFrame = frame;
  frame.srcdoc = html;
  frame.sandbox.add("allow-same-origin", "allow-modals");
  // A frame with `display: none` has no layout to print.
  frame.style.cssText = "position: fixed; top: 0; width: 0; height: 0; border: 0; visibility: hidden";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  if (!frame.contentWindow) throw new Error("print frame has no contentWindow");
  return frame.contentWindow;
}

/** expo-print ignores `html` in a browser, so the report prints from an invisible frame. */
export const printer: Printer = {
  async sharePdf({ html }) {
    const frameWindow = await loadFrame(html);
    const appTitle = document.title;
    // "Save as PDF" proposes the title of the top document as the file name.
    document.title = frameWindow.document.title;
    try {
      frameWindow.print();
    } finally {
      document.title = appTitle;
    }
  }
};
