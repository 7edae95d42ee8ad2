import { getPickListPdf } from './get-pick-list-pdf';

export const pickListHandlers = { getPickListPdf };
