import { queueMedia, updateBusiness } from '../../services/changes';

/** Sets the business's logo to a picked picture, or removes it when given null. */
export const saveLogo = async (picture) =>
  updateBusiness({ logoKey: picture && (await queueMedia(picture)) });
