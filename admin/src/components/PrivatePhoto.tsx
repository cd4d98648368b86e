import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';
import { api } from '../api/client';
import { ON_OPENING } from '../api/queries';
import { t } from '../i18n';
import { Loaded } from './Loaded';
import { PhotoViewer } from './PhotoViewer';

export const PHOTO_QUERY = 'privatePhoto';

interface PrivatePhotoProps {
  fileUrl: string;
  label: string;
  /** The key that enlarges it, and closes it again. */
  shortcut?: string;
}

function useObjectUrl(blob: Blob | undefined): string | undefined {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    const created = blob && URL.createObjectURL(blob);
    setUrl(created);
    return () => void (created && URL.revokeObjectURL(created));
  }, [blob]);
  return url;
}

/** Fetched with the sign-in, which an image element cannot send. The server logs each view. */
export const PrivatePhoto = ({ fileUrl, label, shortcut }: PrivatePhotoProps): ReactNode => {
  const [isEnlarged, setEnlarged] = useState(false);
  const { data, error, refetch } = useQuery({
    ...ON_OPENING,
    queryKey: [PHOTO_QUERY, fileUrl],
    queryFn: () => api.download(fileUrl),
  });
  useHotkeys(shortcut ?? [], () => setEnlarged((was) => !was), { enabled: shortcut !== undefined });
  return (
    <Loaded query={{ data: useObjectUrl(data), error, refetch }}>
      {(url) => (
        <>
          <button
            type="button"
            className="photo"
            aria-label={t('common.photo.enlarge', { label })}
            onClick={() => setEnlarged(true)}
          >
            <img src={url} alt={label} />
          </button>
          {isEnlarged && <PhotoViewer url={url} label={label} onClose={() => setEnlarged(false)} />}
        </>
      )}
    </Loaded>
  );
};
