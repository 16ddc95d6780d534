import type { Printer } from "./Services";

let frame: HTMLIFrameElement | undefined;

/** expo-print ignores `html` in a browser, so the report prints from a hidden frame. */
export const printer: Printer = {
  async sharePdf({ html }) {
    frame?.remove();
    const nextFrame = Object.assign(document.createElement("iframe"), { srcdoc: html, hidden: true });
    nextFrame.sandbox.add("allow-same-origin", "allow-modals");
    frame = nextFrame;
    await new Promise((resolve) => {
      nextFrame.onload = resolve;
      document.body.append(nextFrame);
    });
    nextFrame.contentWindow?.print();
  }
};
