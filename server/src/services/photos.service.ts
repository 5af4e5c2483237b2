import type {
  Image,
  PhotosClient,
} from '../clients/google-maps/photos.client.js';
import { ApiError } from '../errors.js';
import type { Photo } from '../schemas/photos.schemas.js';
import type { BudgetService, Caller } from './budget.service.js';

export function createPhotosService(
  photosClient: PhotosClient,
  budgetService: BudgetService,
) {
  return {
    /** Uses no budget, since Google does not bill Place Details for `photos` alone. */
    async listPhotos(placeId: string, deadline: AbortSignal): Promise<Photo[]> {
      const photos = await photosClient.listPhotos(placeId, { deadline });
      if (!photos) {
        throw new ApiError('not_found', 'No place has this placeId');
      }
      return photos;
    },

    async getImage(
      ref: string,
      maxWidthPx: number,
      caller: Caller,
      deadline: AbortSignal,
    ): Promise<Image> {
      const refundBudget = budgetService.consumeBudget('photos', caller);
      const image = await photosClient.downloadImage(ref, maxWidthPx, {
        deadline,
        onUnbilled: refundBudget,
      });
      if (!image) {
        throw new ApiError('photo_not_found', 'ref is unknown or has expired');
      }
      return image;
    },
  };
}
