import { ReportPreviewScreen } from '../pages/reports/ReportPreviewScreen';

export const reportScreens = {
  ReportPreview: ReportPreviewScreen,
};
