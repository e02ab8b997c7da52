import { phoneGallery } from './phoneGallery';
import { phoneScreenshots } from './phoneScreenshots';
import type { PictureDevice } from './pictureDevice';

export const phonePictures: PictureDevice = {
  gallery: phoneGallery,
  screenshots: phoneScreenshots,
};
