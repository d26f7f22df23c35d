import type {ComponentType, ReactElement, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/** Removes the listener that a `subscribe…` function added. */
export type Unsubscribe = () => void;

export interface AppConfiguration {
  /** Origin of the server, without a trailing slash and without `/api/v1`. */
  apiBaseUrl: string;
  /** Origin of the HTTPS links that open the app, without a trailing slash. */
  appLinkOrigin: string;
  appVersion: string;
}

/** Encrypted storage for tokens and secrets. */
export interface Keychain {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PermissionName = 'camera' | 'location' | 'notifications';

/** `undetermined` can still prompt; `denied` changes only in system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permissions {
  /** Reads the status without a prompt. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts if the status is `undetermined`. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationService {
  /**
   * Rejects without the location permission, or when there is no fix. With
   * `canPrompt`, Android offers to turn location on if it is off.
   */
  getCurrentPosition(options: {canPrompt: boolean}): Promise<Coordinates>;
}

/** The centre of the visible area and its full height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker {
  /** Include in `id` whatever changes `content`: the phone rasterises it once. */
  id: string;
  coordinates: Coordinates;
  /** A non-interactive view, centred on `coordinates`. */
  content: ReactElement;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinates: Coordinates) => void;
}

export interface MapCircle {
  center: Coordinates;
  radiusMeters: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapViewHandle {
  animateToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  markers?: readonly MapMarker[];
  circle?: MapCircle;
  /** Draws the position dot. Needs the location permission. */
  showsUserLocation?: boolean;
  /** `false` disables panning and zooming. Default: `true`. */
  isInteractive?: boolean;
  /** Called for a press outside every marker. */
  onPress?: (coordinates: Coordinates) => void;
  /** Called after a pan, a zoom or `animateToRegion`. */
  onRegionChangeComplete?: (region: MapRegion) => void;
  style?: StyleProp<ViewStyle>;
}

/** The bare camera view; screens draw the viewfinder and controls over it. */
export interface QrScannerProps {
  /** `false` pauses the camera, for example while the screen is not focused. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that holds a code, so `value` repeats. */
  onCodeScanned: (value: string) => void;
  /** Called when there is no back camera or it fails to start. */
  onUnavailable: () => void;
  style?: StyleProp<ViewStyle>;
}

export type HapticFeedback =
  'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  trigger(feedback: HapticFeedback): void;
}

/** Serialisable, so that a queued write or a draft can keep it. */
export interface PickedFile {
  /** Usable as an `<Image>` source. */
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number | null;
}

export interface ImagePicker {
  /** Resolves to an empty array when the user cancels. */
  pickImages(options: {selectionLimit: number}): Promise<PickedFile[]>;
}

export interface DocumentPicker {
  /** Picks a CSV, text or Excel file. Resolves to `null` when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}

/**
 * Mount it to ask for a value and unmount it in both callbacks. It presents
 * itself modally. Dates hold the wall-clock value in the phone's time zone.
 */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** BCP 47 tag, such as `tr`. */
  locale: string;
  colorScheme: 'light' | 'dark';
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A childless overlay that ignores touches. Points are fractions of its size. */
export interface GradientProps {
  colors: readonly string[];
  locations?: readonly number[];
  /** Default: top centre. */
  start?: {x: number; y: number};
  /** Default: bottom centre. */
  end?: {x: number; y: number};
  style?: StyleProp<ViewStyle>;
}

export interface SharedFile {
  /** An HTTP URL that needs no session token. */
  url: string;
  fileName: string;
  mimeType: string;
}

/** Opens the share sheet. Both functions resolve when the user cancels. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface Network {
  /** Calls `listener` with the current status, then with each change. */
  subscribeToStatus(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ScreenReader {
  /** Calls `listener` with the current status, then with each change. */
  subscribeToStatus(listener: (isEnabled: boolean) => void): Unsubscribe;
}

export interface PushMessage {
  /** The ID of the inbox notification. */
  id: string;
  title: string;
  body: string;
  /** The link path that the notification opens, such as `/events/ID`. */
  path: string;
}

export interface PushGateway {
  /** Registers this installation for the signed-in member's messages. */
  registerToken(): Promise<void>;
  subscribeToMessages(listener: (message: PushMessage) => void): Unsubscribe;
  /** Displays `message` in the system's notification area. */
  showNotification(message: PushMessage): Promise<void>;
  /** Reports pressed notifications, including the one that launched the app. */
  subscribeToOpenedNotifications(
    listener: (message: PushMessage) => void,
  ): Unsubscribe;
}

/** The app's own socket, which carries messages when there is no push vendor. */
export interface PushTransport {
  connect(): Promise<void>;
  subscribeToMessages(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface UpgradeOrder {
  businessId: string;
  /** Invoice details or a message for the city editor. */
  note: string;
}

export interface BillingGateway {
  /** Starts the upgrade. The plan's status is then read from the API. */
  requestUpgrade(order: UpgradeOrder): Promise<void>;
}

/** The API call that the shipped `BillingGateway` needs. */
export interface BillingTransport {
  createUpgradeRequest(order: UpgradeOrder): Promise<void>;
}

/**
 * Everything that the app needs from the device. The entry point passes one
 * implementation to `<App>`, and components read it with `usePlatform()`.
 */
export interface PlatformServices {
  configuration: AppConfiguration;
  keychain: Keychain;
  permissions: Permissions;
  location: LocationService;
  haptics: Haptics;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  sharing: Sharing;
  links: Links;
  keepAwake: KeepAwake;
  network: Network;
  screenReader: ScreenReader;
  /** The maps app that directions open in. */
  directionsPlatform: 'apple' | 'google';
  /** `false` on an Android build without a maps key: do not mount `MapView`. */
  isMapAvailable: boolean;
  /** The device's preferred language as a two-letter code. */
  getDeviceLanguage(): string;
  /** Adds `file` to a multipart body. */
  appendFile(
    formData: FormData,
    fieldName: string,
    file: PickedFile,
  ): Promise<void>;
  /** The socket and the HTTP client sit above this layer, so they are passed in. */
  createPushGateway(transport: PushTransport): PushGateway;
  createBillingGateway(transport: BillingTransport): BillingGateway;
  MapView: ComponentType<MapViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Gradient: ComponentType<GradientProps>;
}
