import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { create } from 'zustand';
import { api } from '../api/client';
import { ON_OPENING } from '../api/queries';
import { t } from '../i18n';
import { Loaded } from './Loaded';
import { PhotoViewer } from './PhotoViewer';
import { useShortcut } from './useShortcut';

/** Which photos are on screen, by `fileUrl`. */
export const usePhotosShown = create<Record<string, boolean>>(() => ({}));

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
    queryKey: ['privatePhoto', fileUrl],
    queryFn: () => api.download(fileUrl),
  });
  useEffect(() => () => usePhotosShown.setState({ [fileUrl]: false }), [fileUrl]);
  useShortcut(shortcut ?? [], () => setEnlarged(!isEnlarged), { inDialog: isEnlarged });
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
            <img
              src={url}
              alt={label}
              onLoad={() => usePhotosShown.setState({ [fileUrl]: true })}
            />
          </button>
          {isEnlarged && <PhotoViewer url={url} label={label} onClose={() => setEnlarged(false)} />}
        </>
      )}
    </Loaded>
  );
};
