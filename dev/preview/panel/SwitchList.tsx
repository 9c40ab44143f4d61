import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { DeviceSwitches } from '../../stand-ins/deviceStore';
import type { PhoneControls } from '../phoneControls';

const switchLabels: Record<keyof DeviceSwitches, string> = {
  isOnline: 'Network',
  isWhatsAppInstalled: 'WhatsApp installed',
  isCameraAllowed: 'Camera permission',
  isGalleryAllowed: 'Photo permission',
  isGallerySaveAllowed: 'Save-to-gallery permission',
  isContactsAllowed: 'Contacts permission',
  isNotificationsAllowed: 'Notification permission',
  supportsCaption: 'Captions with files (Android)',
  isStorageFull: 'Storage full',
};

export function SwitchList({
  controls,
}: {
  controls: PhoneControls;
}): ReactElement {
  const switches = useStore(controls.store, state => state.switches);
  const names = Object.keys(switchLabels) as (keyof DeviceSwitches)[];

  return (
    <section>
      <h2>Phone</h2>
      <div className="switches">
        {names.map(name => (
          <label key={name}>
            <input
              type="checkbox"
              checked={switches[name]}
              onChange={event =>
                controls.setSwitches({ [name]: event.target.checked })
              }
            />
            {switchLabels[name]}
          </label>
        ))}
      </div>
    </section>
  );
}
