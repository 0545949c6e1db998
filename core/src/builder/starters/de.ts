import type { StarterTexts } from './catalogue';

export const de: StarterTexts = {
  movements: {
    squat: [
      'Kniebeuge',
      'Füße schulterbreit. Schieb die Hüfte nach hinten unten, die Fersen bleiben am Boden, die Brust bleibt oben. Dann ganz aufrichten.',
    ],
    jumpSquat: [
      'Sprungkniebeuge',
      'Geh in die Kniebeuge und spring gerade nach oben. Lande weich mit gebeugten Knien. Leichter: nur auf die Zehenspitzen.',
    ],
    lunge: [
      'Ausfallschritt',
      'Mach einen großen Schritt zurück und senk das Knie bis knapp über den Boden. Drück dich über die vordere Ferse hoch und wechsle. Jedes Bein zählt einzeln.',
    ],
    wallSit: [
      'Wandsitzen',
      'Rutsch mit dem Rücken an der Wand nach unten, bis die Knie im rechten Winkel über den Knöcheln stehen. Atme ruhig weiter. Leichter: höher bleiben.',
    ],
    gluteBridge: [
      'Beckenheben',
      'Leg dich auf den Rücken und stell die Füße auf. Heb das Becken, bis Knie, Hüfte und Schultern eine Linie bilden. Langsam absenken.',
    ],
    calfRaise: [
      'Wadenheben',
      'Steh aufrecht und drück dich auf die Zehenspitzen. Kurz halten, langsam absenken. Eine Hand an der Wand gibt Halt.',
    ],
    kneePushUp: [
      'Knie-Liegestütz',
      'Hände unter den Schultern, Knie am Boden, Hüfte gestreckt. Senk die Brust mit körpernahen Ellbogen und drück dich wieder hoch.',
    ],
    pushUp: [
      'Liegestütz',
      'Halte eine Linie von Kopf bis Ferse. Senk die Brust bis knapp über den Boden und drück dich hoch. Leichter: auf den Knien.',
    ],
    plank: [
      'Unterarmstütz',
      'Stütz dich auf die Unterarme, die Ellbogen unter den Schultern. Spann Bauch und Po an und atme weiter. Hör auf, wenn die Hüfte durchhängt.',
    ],
    sidePlank: [
      'Seitstütz',
      'Ellbogen unter der Schulter, Hüfte hoch, der Körper bildet eine Linie. Wechsle mit jedem Satz die Seite. Leichter: unteres Knie ablegen.',
    ],
    birdDog: [
      'Diagonalstrecken',
      'Streck im Vierfüßlerstand einen Arm und das andere Bein lang aus. Das Becken bleibt gerade, dann wechseln. Jede Seite zählt einzeln.',
    ],
    deadBug: [
      'Käfer',
      'In Rückenlage zeigen Arme und Knie nach oben. Senk langsam einen Arm und das andere Bein, der untere Rücken bleibt am Boden. Jede Seite zählt einzeln.',
    ],
    superman: [
      'Rückenstrecken',
      'Leg dich auf den Bauch, die Arme nach vorn. Heb Arme und Beine leicht an, der Blick bleibt am Boden. Kurz halten und ablegen.',
    ],
    crunch: [
      'Crunch',
      'Rückenlage, die Knie gebeugt. Atme aus und roll die Schulterblätter vom Boden. Zieh nicht am Nacken.',
    ],
    march: [
      'Gehen auf der Stelle',
      'Steh aufrecht, heb die Knie im Wechsel und schwing die Arme mit. Wähl ein Tempo, bei dem du noch reden kannst.',
    ],
    jumpingJack: [
      'Hampelmann',
      'Spring in die Grätsche und führ die Arme über den Kopf, dann zurück. Leichter: Schritte zur Seite statt Sprünge.',
    ],
    highKnees: [
      'Kniehebelauf',
      'Lauf auf der Stelle und zieh die Knie bis auf Hüfthöhe. Bleib aufrecht und locker auf den Fußballen.',
    ],
    mountainClimber: [
      'Bergsteiger',
      'Zieh im Liegestütz die Knie im Wechsel zur Brust. Die Schultern bleiben über den Händen, die Hüfte bleibt tief.',
    ],
    burpee: [
      'Burpee',
      'Geh in die Hocke, setz die Hände auf und spring in den Stütz. Spring wieder vor und streck dich im Sprung. Leichter: Schritte statt Sprünge.',
    ],
  },
  paths: {
    foundations: {
      title: 'Starker Start',
      about:
        'Ganzkörper-Grundlagen für den Einstieg, von der ersten Kniebeuge bis zum Liegestütz.',
      entries: [
        'Erste Schritte',
        'Saubere Technik',
        'Fester Stand',
        'Erster Check',
        'Starke Beine',
        'Drücken und halten',
        'Von Kopf bis Fuß',
        'Kraft-Check',
        'Der ganze Zirkel',
      ],
    },
    core: {
      title: 'Stabile Mitte',
      about:
        'Ruhiges, kontrolliertes Training für Bauch und Rücken, bis zum langen Unterarmstütz.',
      entries: [
        'Finde deine Mitte',
        'Bauch und Rücken',
        'Ruhig halten',
        '45 Sekunden Stütz',
        'Starke Seiten',
        'Stabil in Bewegung',
        'Eiserne Mitte',
        'Der lange Stütz',
      ],
    },
    cardio: {
      title: 'Cardio-Gipfel',
      about: 'Intervalle mit immer kürzeren Pausen, bis hin zu Tabata-Runden.',
      entries: [
        'Warmlaufen',
        'Dreißig zu dreißig',
        'Finde den Rhythmus',
        'Eine Minute Burpees',
        'Kürzere Pausen',
        'Abheben',
        'Erstes Tabata',
        'Der Gipfel',
      ],
    },
  },
};
