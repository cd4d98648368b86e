import { type ReactNode, useState } from 'react';
import { TransformComponent, TransformWrapper } from 'react-zoom-pan-pinch';
import { t } from '../i18n';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface PhotoViewerProps {
  url: string;
  label: string;
  onClose(): void;
}

export const PhotoViewer = ({ url, label, onClose }: PhotoViewerProps): ReactNode => {
  const [degrees, setDegrees] = useState(0);
  return (
    <Dialog wide title={label} onClose={onClose}>
      <TransformWrapper minScale={0.5}>
        {({ zoomIn, zoomOut }) => (
          <>
            <div dir="ltr">
              <TransformComponent wrapperClass="viewer" contentClass="viewer">
                <img src={url} alt={label} style={{ rotate: `${degrees}deg` }} />
              </TransformComponent>
            </div>
            <div className="row">
              <Button label={t('common.photo.zoomIn')} onClick={() => zoomIn()} />
              <Button label={t('common.photo.zoomOut')} onClick={() => zoomOut()} />
              <Button label={t('common.photo.rotate')} onClick={() => setDegrees(degrees + 90)} />
            </div>
          </>
        )}
      </TransformWrapper>
    </Dialog>
  );
};
