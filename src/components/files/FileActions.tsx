import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import FolderOpen from 'iconsax-react-nativejs/dist/esm/FolderOpen';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useServices } from '../../hooks/useServices';
import type { CachedFile } from '../../services/FileService';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { showToast } from '../feedback/showToast';
import { SheetContext } from '../sheets/sheetContexts';

interface FileActionsProps {
  /** Null disables both buttons, while the file is being generated. */
  file: CachedFile | null;
  primaryAction?: 'save' | 'share';
  onSaved?: () => void;
}

/** The Save and Share buttons of a cached file, which stays cached whatever the outcome. */
export function FileActions({ file, primaryAction = 'share', onSaved }: FileActionsProps) {
  const { t } = useTranslation();
  const { fileService, telemetry } = useServices();
  // Android rejects a share while another is open.
  const { startTask } = useExclusiveTask();
  const secondaryVariant = use(SheetContext) ? 'secondary' : 'surface';

  async function saveFile(cachedFile: CachedFile) {
    if ((await fileService.saveToDirectory(cachedFile)) === 'cancelled') {
      showToast({ type: 'info', message: t('files.save.cancelled'), isRaised: true });
      return;
    }
    telemetry.track('file_saved');
    showToast({ type: 'success', message: t('files.save.succeeded'), isRaised: true });
    onSaved?.();
  }

  async function shareFile(cachedFile: CachedFile) {
    await fileService.share(cachedFile);
    telemetry.track('file_shared');
  }

  const actions = {
    save: { icon: FolderOpen, exportFile: saveFile },
    share: { icon: ExportCurve, exportFile: shareFile },
  };

  function renderButton(name: keyof typeof actions) {
    const { icon, exportFile } = actions[name];
    return (
      <Button
        variant={name === primaryAction ? 'primary' : secondaryVariant}
        icon={icon}
        label={t(`files.${name}.label`)}
        isDisabled={!file}
        onPress={() => file && startTask(() => exportFile(file), t(`files.${name}.failed`))}
      />
    );
  }

  return (
    <ButtonRow
      secondary={renderButton(primaryAction === 'save' ? 'share' : 'save')}
      primary={renderButton(primaryAction)}
    />
  );
}
