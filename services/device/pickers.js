import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { MAX_VIDEO_SECONDS } from "../../rules/files.js";
import { SECOND_MS } from "../../rules/time.js";
import { IOS_DISMISSAL_MS } from "../../styles/index.js";
import { AppError } from "../../utils/errors.js";

const convertMediaResult = (result) =>
  (result?.assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.fileName ?? asset.uri.split("/").pop(),
    mime: asset.mimeType ?? (asset.type === "video" ? "video/mp4" : "image/jpeg"),
  }));

/** Resolves to the result of `picking`, or rejects with an AppError of `failureCode`. */
const waitForPicker = async (picking, failureCode = "picker_failed") => {
  const result = await picking.catch((cause) => {
    // Before Android 10, launching the camera also asks for storage access.
    const isDenied = cause.code === "ERR_USER_REJECTED_PERMISSIONS";
    throw new AppError(isDenied ? "camera_denied" : failureCode, { cause });
  });
  // iOS delivers the result while the picker is still closing, and until it has closed, UIKit
  // ignores the dismissal of the sheet beneath it.
  if (Platform.OS === "ios") await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
  return result;
};

const launchCamera = async (options) => {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError("camera_denied");
  return waitForPicker(ImagePicker.launchCameraAsync(options), "camera_failed");
};

const convertCameraResult = (result) => {
  // Android camera apps may ignore the cap. The extra second allows for encoder rounding.
  if (result?.assets?.[0].duration > (MAX_VIDEO_SECONDS + 1) * SECOND_MS) {
    throw new AppError("video_too_long", { values: { max: MAX_VIDEO_SECONDS } });
  }
  return convertMediaResult(result);
};

/** The result of a picker that was open when Android ended the app. */
const recoverAssets = async () => convertCameraResult(await ImagePicker.getPendingResultAsync());

/** Each picker resolves to a list of `{uri, name, mime}`, which is empty if the user cancels. */
export const pickers = {
  ...(Platform.OS === "android" && { recoverAssets }),

  takePhoto: async () => convertMediaResult(await launchCamera({ mediaTypes: ["images"] })),

  async recordVideo() {
    const result = await launchCamera({
      mediaTypes: ["videos"],
      videoMaxDuration: MAX_VIDEO_SECONDS,
      videoQuality: ImagePicker.UIImagePickerControllerQualityType.Medium,
    });
    return convertCameraResult(result);
  },

  async pickFromGallery({ includeVideos, maxCount }) {
    const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
    if (!granted) throw new AppError("gallery_denied");
    const result = await waitForPicker(
      ImagePicker.launchImageLibraryAsync({
        mediaTypes: includeVideos ? ["images", "videos"] : ["images"],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        // By default iOS hands over the HEVC original, which is large and does not play everywhere.
        videoExportPreset: ImagePicker.VideoExportPreset.MediumQuality,
      }),
    );
    return convertMediaResult(result);
  },

  async pickDocuments({ mimeTypes, maxCount }) {
    const result = await waitForPicker(
      getDocumentAsync({
        type: mimeTypes,
        multiple: maxCount > 1,
        base64: false,
      }),
    );
    return (result.assets ?? []).map(({ uri, name, mimeType }) => ({ uri, name, mime: mimeType }));
  },
};
