import {
  getMonthStart,
  getTownDay,
  shiftMonth,
  toInstant,
} from "../../../domain/townTime.js";

/** Returns the start of the month that is `issue.monthsAgo` months before `now`. */
export function getIssueInstant(issue, now) {
  return toInstant(
    shiftMonth(getMonthStart(getTownDay(now)), -issue.monthsAgo),
  );
}

export const MAGAZINE_ISSUES = [
  {
    number: 48,
    monthsAgo: 0,
    title: "Le beffroi retrouve sa voix",
    color: "#9a3412",
    scene: "belfry",
    editorial: [
      "Pendant dix-huit mois, il nous a manqué quelque chose. Beaucoup d’entre vous me l’ont dit : on levait les yeux vers les bâches, on attendait midi, et midi ne sonnait pas.",
      "Ce chantier est le vôtre. Plus de six cents foyers ont participé à la souscription, et les commerçants de la place ont supporté les échafaudages avec une bonne humeur dont je les remercie. Retrouvons-nous au pied de la tour, une lanterne à la main.",
    ],
    feature: {
      title: "Dix-huit mois à quarante-deux mètres du sol",
      scene: "lanterns",
      lead: "Pierre, charpente, horloge et carillon : récit de la plus grande restauration que la tour ait connue depuis un siècle.",
      sections: [
        {
          heading: "Une pierre fatiguée",
          text: "Tout a commencé par un éclat de corniche, ramassé un matin sur la place. Le tuffeau, gorgé d’eau, s’effritait derrière d’anciens joints de ciment. Les tailleurs ont sondé la façade bloc après bloc, puis remplacé les plus abîmés par une pierre extraite dans la vallée.",
        },
        {
          heading: "Le voyage des cloches",
          text: "Descendues à la grue, les vingt-trois cloches ont été nettoyées et accordées en fonderie. La doyenne, Martine, pèse 1 200 kilos. Sous son joug, les charpentiers ont trouvé les noms de leurs prédécesseurs de 1891, tracés au crayon. Ils y ont ajouté les leurs.",
        },
        {
          heading: "Une tour ouverte à tous",
          text: "L’escalier a reçu une main courante et un nouvel éclairage. Pour les personnes qui ne peuvent pas monter, une salle du rez-de-chaussée présente l’ancien mécanisme de l’horloge et le panorama.",
        },
      ],
      quote: {
        text: "Quand la première cloche a sonné, toute la place s’est arrêtée.",
        author: "Inès Morel, tailleuse de pierre",
      },
      figures: [
        ["23", "cloches accordées"],
        ["310", "pierres remplacées"],
        ["612", "foyers donateurs"],
      ],
    },
    briefs: [
      {
        title: "Le marché s’agrandit",
        scene: "market",
        text: "Fromages de chèvre, miel, pain au levain : cinq producteurs de la vallée rejoignent les étals du samedi matin.",
      },
      {
        title: "Une cour plus verte",
        scene: "school",
        text: "Quatorze arbres et un potager remplacent le bitume de l’école Jules-Ferry, d’après les plans des élèves.",
      },
      {
        title: "Cent ans de musique",
        scene: "concert",
        text: "L’Harmonie prépare son concert anniversaire et recherche des photographies de ses anciens musiciens.",
      },
    ],
  },
  {
    number: 47,
    monthsAgo: 2,
    title: "La Claire, notre rivière",
    color: "#115e59",
    scene: "river",
    editorial: [
      "Clairvallon doit à sa rivière son nom, ses tanneries et ses plus belles promenades. Nous lui avons pourtant longtemps tourné le dos.",
      "Avec la restauration du pont Vieux et des berges, la ville revient au bord de l’eau. Ces travaux nous protègent aussi des crues. Merci aux bénévoles qui, bottes aux pieds, en prennent soin toute l’année.",
    ],
    feature: {
      title: "Le retour du martin-pêcheur",
      scene: "park",
      lead: "Des berges en pente douce, une eau plus propre et un sentier continu : trois ans d’efforts portent leurs fruits.",
      sections: [
        {
          heading: "Laisser de la place à l’eau",
          text: "En aval du quai des Lavandières, les murs de béton ont disparu. Saules et iris retiennent désormais la terre, et une prairie accueille le trop-plein de la rivière avant qu’il n’atteigne les caves de la rue des Tanneurs.",
        },
        {
          heading: "Une faune qui revient",
          text: "Les Amis de la Claire comptent les oiseaux chaque mois. Ils en observent quarante-six espèces, contre trente et une avant les travaux. Deux couples de martins-pêcheurs nichent près du pont Vieux.",
        },
        {
          heading: "Du pont jusqu’au parc",
          text: "Le sentier est praticable en poussette comme en fauteuil roulant. Des bancs jalonnent le parcours, et un itinéraire fléché conduit jusqu’au kiosque du parc des Tilleuls.",
        },
      ],
      quote: {
        text: "Je pêche ici depuis cinquante ans. Je n’avais jamais vu le fond.",
        author: "Marcel Aubry, riverain",
      },
      figures: [
        ["2,4 km", "de berges restaurées"],
        ["46", "espèces d’oiseaux"],
        ["900", "saules plantés"],
      ],
    },
    briefs: [
      {
        title: "Des jardins à partager",
        scene: "garden",
        text: "Les Mains vertes aménagent douze nouvelles parcelles, dont trois accessibles en fauteuil roulant.",
      },
      {
        title: "Le tri se simplifie",
        scene: "recycling",
        text: "Pots, films et barquettes rejoignent le bac jaune. Un aide-mémoire vous attend à l’accueil de la mairie.",
      },
      {
        title: "Tous à l’eau",
        scene: "pool",
        text: "La piscine des Ondines prépare des stages gratuits pour les enfants qui ne savent pas encore nager.",
      },
    ],
  },
  {
    number: 46,
    monthsAgo: 4,
    title: "La ville se met au vélo",
    color: "#1e3a8a",
    scene: "cycling",
    editorial: [
      "Aucun quartier de Clairvallon n’est à plus de dix minutes à vélo du beffroi. Encore faut-il s’y sentir en sécurité, à huit ans comme à quatre-vingts.",
      "Le plan que nous présentons ici est né de vos remarques, recueillies lors de six promenades de quartier. Il n’oppose personne : piétons, cyclistes et automobilistes doivent chacun trouver leur place.",
    ],
    feature: {
      title: "Huit kilomètres pour changer d’habitudes",
      scene: "school",
      lead: "Des pistes protégées, des rues apaisées et un coup de pouce à l’achat : ce que prévoit le plan vélo.",
      sections: [
        {
          heading: "D’abord, la gare",
          text: "Sept cents habitants prennent le train chaque matin. L’avenue de la Gare reçoit donc la première piste à double sens, séparée des voitures par une bordure plantée. Un abri fermé permettra d’y laisser son vélo pour la journée.",
        },
        {
          heading: "Ensuite, le chemin de l’école",
          text: "Les abords de l’école Jules-Ferry seront réservés aux piétons et aux cyclistes aux heures d’entrée et de sortie. Des parents volontaires accompagnent déjà un convoi d’une quinzaine d’enfants, deux matins par semaine.",
        },
        {
          heading: "Et pour se lancer",
          text: "La Ville remboursera un quart du prix d’un vélo, neuf ou d’occasion. L’association Roue libre propose de son côté des séances de remise en selle.",
        },
      ],
      quote: {
        text: "Je mets moins de temps qu’en voiture, et j’arrive de bonne humeur.",
        author: "Nadia Lambert, infirmière",
      },
      figures: [
        ["8 km", "de pistes en trois ans"],
        ["240", "arceaux prévus"],
        ["200 €", "d’aide à l’achat"],
      ],
    },
    briefs: [
      {
        title: "Lire plus souvent",
        scene: "library",
        text: "Faut-il ouvrir la médiathèque le dimanche ? Donnez votre avis dans l’urne placée à l’entrée.",
      },
      {
        title: "Le football au féminin",
        scene: "stadium",
        text: "L’Union sportive compte soixante licenciées et ouvre une équipe pour les moins de 11 ans.",
      },
      {
        title: "Vos élus vous reçoivent",
        scene: "town-hall",
        text: "Une permanence sans rendez-vous se tient chaque samedi, de 10 h à 12 h, à l’hôtel de ville.",
      },
    ],
  },
];
