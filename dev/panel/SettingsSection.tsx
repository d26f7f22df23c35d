import type {PermissionName} from '../../src/platform/types';
import {CITY_CENTER} from '../device/defaults';
import type {DeviceSettings} from '../device/types';

const PERMISSION_NAMES: PermissionName[] = [
  'camera',
  'location',
  'notifications',
];
const PERMISSION_OPTIONS = {
  'Not asked': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
} as const;
const POSITION_OPTIONS = {
  'City centre': CITY_CENTER,
  Odunpazarı: {lat: 39.7635, lng: 30.525},
  İzmir: {lat: 38.4237, lng: 27.1428},
  'No fix': null,
};

interface SelectProps<Value> {
  label: string;
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

function Select<Value>({label, options, value, onChange}: SelectProps<Value>) {
  return (
    <label>
      {label}
      <select
        value={JSON.stringify(value)}
        onChange={event => onChange(JSON.parse(event.target.value))}>
        {Object.entries(options).map(([name, option]) => (
          <option key={name} value={JSON.stringify(option)}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}

interface SettingsSectionProps {
  settings: DeviceSettings;
  onChange: (changes: Partial<DeviceSettings>) => void;
}

export function SettingsSection({settings, onChange}: SettingsSectionProps) {
  return (
    <section>
      <h2>Phone settings</h2>
      <div className="grid">
        {PERMISSION_NAMES.map(name => (
          <Select
            key={name}
            label={name}
            options={PERMISSION_OPTIONS}
            value={settings.permissions[name]}
            onChange={status =>
              onChange({permissions: {...settings.permissions, [name]: status}})
            }
          />
        ))}
        <Select
          label="Prompts"
          options={{Allow: 'granted', Refuse: 'denied'} as const}
          value={settings.promptResult}
          onChange={promptResult => onChange({promptResult})}
        />
        <Select
          label="Network"
          options={{Online: true, Offline: false}}
          value={settings.isOnline}
          onChange={isOnline => onChange({isOnline})}
        />
        <Select
          label="Position"
          options={POSITION_OPTIONS}
          value={settings.position}
          onChange={position => onChange({position})}
        />
        <Select
          label="Language"
          options={{English: 'en', Türkçe: 'tr'}}
          value={settings.language}
          onChange={language => onChange({language})}
        />
        <Select
          label="Text size"
          options={{'100%': 1, '150%': 1.5, '200%': 2}}
          value={settings.fontScale}
          onChange={fontScale => onChange({fontScale})}
        />
      </div>
    </section>
  );
}
