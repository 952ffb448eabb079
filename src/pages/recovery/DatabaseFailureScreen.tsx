import { RecordsPlaceholder } from '../../components/feedback/RecordsPlaceholder';
import { ScreenBackground } from '../../components/layout/ScreenBackground';

export function DatabaseFailureScreen() {
  return (
    <ScreenBackground>
      <RecordsPlaceholder />
    </ScreenBackground>
  );
}
