import type { media as english } from '../en/media';

export const media: typeof english = {
  label: 'Video',
  add: 'Video hinzufügen',
  replace: 'Video ersetzen',
  remove: 'Video entfernen',
  cancel: 'Hochladen abbrechen',
  hint: 'Es läuft ohne Ton in Schleife, ein paar saubere Wiederholungen reichen. Bis %{minutes} Minuten und %{megabytes}\u00a0MB.',
  uploading: 'Lädt hoch: %{percent} %',
  stay: 'Bleib auf dieser Seite, bis es fertig ist.',
  converting: 'Video wird vorbereitet',
  convertingHint:
    'Du kannst schon speichern. Mitglieder sehen es, sobald es fertig ist.',
  notAVideo:
    'Diese Datei ist kein lesbares Video. Wähle eine MP4-, MOV- oder WebM-Datei.',
  tooLarge:
    'Das Video ist zu groß. Kürze es auf höchstens %{minutes} Minuten und %{megabytes}\u00a0MB.',
  gone: 'Dieses Video liegt nicht mehr auf dem Server. Ersetze oder entferne es.',
  refusals: {
    video_processing: 'Das Video wird noch vorbereitet.',
    video_failed:
      'Dieses Video ließ sich nicht umwandeln, Mitglieder sehen es deshalb nicht. Ersetze es durch ein anderes oder kürzeres.',
    video_quota_reached:
      'Dein Studio hat keinen Platz mehr für dieses Video. Wähle ein kürzeres oder entferne Videos bei anderen Übungen.',
    disk_full:
      'Dem Server geht der Speicherplatz aus. Sag der Person Bescheid, die ihn betreibt.',
    ffmpeg_missing:
      'Für Videos braucht der Server ffmpeg. Installiere es dort (apt install ffmpeg oder brew install ffmpeg) und versuch es noch mal.',
  },
};
