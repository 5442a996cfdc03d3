export const INFO_PAGES = [
  {
    id: "collecte-des-dechets",
    title: "Collecte des déchets",
    body: `Sortez vos bacs **la veille après 19 h** et rentrez-les dans la journée. Une collecte qui tombe un jour férié est reportée au lendemain.

## Jours de collecte

- **Bac gris**, ordures ménagères : le mardi
- **Bac jaune**, emballages et papiers : le jeudi
- **Verre** : dans les colonnes de quartier, de 8 h à 20 h

## Encombrants

Ils sont enlevés le premier mercredi du mois, sur rendez-vous au [02 61 91 00 20](tel:+33261910020).

## Déchèterie

Elle vous accueille du lundi au samedi, de 9 h à 12 h et de 14 h à 17 h 30, avec un justificatif de domicile.`,
  },
  {
    id: "etat-civil",
    title: "État civil et papiers d’identité",
    body: `## Carte d’identité et passeport

1. Remplissez votre pré-demande en ligne.
2. Prenez rendez-vous au [02 61 91 00 00](tel:+33261910000).
3. Apportez une photo récente, un justificatif de domicile et votre ancien titre.

## Naissance

Déclarez-la **dans les cinq jours** à la mairie du lieu de naissance.

## Mariage et Pacs

Retirez votre dossier à l’accueil et déposez-le au moins deux mois avant la date souhaitée.

## Copie d’un acte

Elle est gratuite. Demandez-la au guichet ou [par courriel](mailto:etat-civil@clairvallon.example.org).

## Recensement citoyen

Chaque jeune Français se fait recenser dans les trois mois qui suivent ses **16 ans**.`,
  },
  {
    id: "numeros-d-urgence",
    title: "Numéros d’urgence",
    body: `## Gratuits, jour et nuit

- [Samu : 15](tel:15)
- [Police et gendarmerie : 17](tel:17)
- [Pompiers : 18](tel:18)
- [Numéro d’urgence européen : 112](tel:112)
- Personnes sourdes ou malentendantes : **114**, par SMS

## Écoute et protection

- [Hébergement d’urgence : 115](tel:115)
- [Enfance en danger : 119](tel:119)
- [Violences faites aux femmes : 3919](tel:3919)

## À Clairvallon

- Police municipale : [02 61 91 00 17](tel:+33261910017)
- Astreinte technique, le soir et le week-end : [06 39 98 00 20](tel:+33639980020)`,
  },
  {
    id: "urbanisme",
    title: "Urbanisme et travaux",
    body: `Avant de construire ou de modifier l’aspect de votre logement, demandez une autorisation à la mairie.

## Quelle autorisation ?

- **Déclaration préalable** : clôture, ravalement, fenêtres, abri de jardin. Comptez un mois.
- **Permis de construire** : maison ou extension importante. Comptez deux à trois mois.

Aux abords du beffroi et de l’église, l’avis de l’architecte des Bâtiments de France ajoute un mois.

## Vous faire conseiller

Le service reçoit le mardi et le jeudi matin. [Demandez un rendez-vous](mailto:urbanisme@clairvallon.example.org) ou consultez le [plan local d’urbanisme](https://clairvallon.example.org/plu).`,
  },
  {
    id: "stationnement",
    title: "Stationnement",
    body: `Le stationnement est **gratuit dans toute la ville**.

## Zone bleue

Rue Foch et autour de la place du Beffroi, il est limité à 1 h 30, du lundi au samedi, de 9 h à 18 h. Pensez à votre disque.

## Jour de marché

La place du Marché est interdite aux véhicules le samedi, de 6 h à 14 h 30.

## Riverains et déménagements

La police municipale délivre un macaron par foyer et réserve un emplacement pour votre déménagement. Appelez le [02 61 91 00 17](tel:+33261910017) dix jours à l’avance.`,
  },
  {
    id: "inscriptions-scolaires",
    title: "Inscriptions scolaires",
    body: `Votre enfant entre à l’école l’année de ses **trois ans**. Les familles qui emménagent peuvent l’inscrire à tout moment.

## Les étapes

1. Présentez en mairie le livret de famille et un justificatif de domicile.
2. Prenez rendez-vous avec l’école Jules-Ferry au [02 61 91 00 30](tel:+33261910030).
3. Apportez-lui le certificat d’inscription et le carnet de vaccination.

## Cantine et accueil périscolaire

Réservez sur le [portail des familles](https://familles.clairvallon.example.org), au plus tard deux jours avant. Un repas coûte **de 1 € à 4,60 €**, selon le quotient familial.`,
  },
];
