import { useDialogs, useToast } from "@/components/ui";
import { useReportFailure } from "@/crash-reports";
import { useServices, type OutgoingFile } from "@/services";

import { useCaptureImage } from "./components/CaptureProvider";
import type { ShareableImage } from "./types";

/** Both functions show their own errors and never reject. */
type ImageSharing = {
  shareImage(image: ShareableImage): Promise<void>;
  saveImageToPhotos(image: ShareableImage): Promise<void>;
};

export function useImageSharing(): ImageSharing {
  const { files } = useServices();
  const captureImage = useCaptureImage();
  const reportFailure = useReportFailure();
  const showToast = useToast();
  const { showMessage } = useDialogs();

  function exportImage(
    image: ShareableImage,
    deliverFile: (file: OutgoingFile) => Promise<void>,
    errorMessage: string,
  ): Promise<void> {
    return captureImage(image)
      .then((content) => deliverFile({ name: `${image.fileName}.png`, mimeType: "image/png", content }))
      .catch((error: unknown) => reportFailure(errorMessage, error));
  }

  async function saveToPhotos(file: OutgoingFile): Promise<void> {
    if ((await files.saveToPhotos(file)) === "saved") return showToast("Saved to photos");
    await showMessage({
      title: "Photo access is off",
      message: "Allow Evenside to add photos in your phone’s settings. You can still share the image.",
    });
  }

  return {
    shareImage: (image) => exportImage(image, files.shareFile, "Couldn’t share the image. Try again."),
    saveImageToPhotos: (image) => exportImage(image, saveToPhotos, "Couldn’t save the image. Try again."),
  };
}
