// Patterns for English, Portuguese and Spanish. They are tested against folded text: lowercase, without accents.

export type SignUpStatus = "confirmed" | "waitlisted" | "declined";

function createPhrasePattern(phrases: string[]): RegExp {
  return new RegExp(
    `^(?:(?:lista (?:de |d[oa]s )?|list of )?(?:${phrases.join("|")})(?: list| players| tonight| today| this week)?)$`,
  );
}

const STATUS_PATTERNS: [SignUpStatus, RegExp][] = [
  [
    "waitlisted",
    createPhrasePattern([
      "wait(?:ing)? ?(?:list(?:ed)?)?|on the wait(?:ing)? ?list|reserves?|subs|substitutes?|stand ?by|backups?|bench|queue",
      "maybes?|(?:em |na |en |fila de )?espera|suplentes?|reservas?|substitut[oa]s|sustitut[oa]s|excedentes?|talvez",
      "duvidas?|dudas?|tal vez|quizas?|banquillo",
    ]),
  ],
  [
    "declined",
    createPhrasePattern([
      "out|no|absent|absentees|declined|cancell?ed|cancellations|unavailable|injured|drop(?:ped)? ?outs?",
      "not (?:coming|playing|going|available|attending)|(?:can ?t|cannot) (?:come|play|make it|go|attend)",
      "(?:de )?fora|ausentes?|ausencias|desistencias?|desistentes?|desistiu|(?:quem )?nao(?: (?:vao|vai|vou|vem|podem?|posso|jogam?)(?: ir)?)?",
      "fuera|bajas?|cancelad[oa]s?|lesionad[oa]s?|no (?:van?|voy|vienen?|pueden?|puedo|juegan?|asisten?)(?: ir)?",
    ]),
  ],
  [
    "confirmed",
    createPhrasePattern([
      "in|yes|confirmed|playing|players|going|coming|attending|names?|guests|tonight|today|women|men|girls|boys|setters",
      "confirmad[oa]s|jogador[ea]s|presentes|presenca|vao|dentro|nomes?|mensalistas|avulsos|convidad[oa]s|hoje|mulheres|homens",
      "jugador[ea]s|titulares|asistentes|apuntad[oa]s|van|nombres?|invitad[oa]s|hoy|mujeres|hombres|levantador[ea]s",
    ]),
  ],
];

/** Returns the status that `foldedText` names as a whole, ignoring everything but letters. */
export function findStatus(foldedText: string): SignUpStatus | null {
  const phrase = foldedText.replace(/[^\p{L}]+/gu, " ").trim();
  return STATUS_PATTERNS.find(([, pattern]) => pattern.test(phrase))?.[0] ?? null;
}

const WAITLIST_HEADING = /^\W*(?:wait(?:ing)? ?list|lista de espera|suplentes)\b\D*$/;
const HEADING_SUBJECT = /^\W*(?:(?:people|players|those) who(?: are)?|quem(?: esta)?|estao|estan|quienes|los que) /;

/** Like `findStatus`, but a heading may say more: "Waitlist below this line", "People who can't come". */
export function findHeadingStatus(foldedText: string): SignUpStatus | null {
  return WAITLIST_HEADING.test(foldedText) ? "waitlisted" : findStatus(foldedText.replace(HEADING_SUBJECT, ""));
}

/** Words of titles and logistics. Given names, such as May or Domingo, are left out; surnames count only as the first word. */
export const LOGISTICS_WORD = new RegExp(
  `\\b(?:${[
    "volley(?:ball|bol)?|volei(?:bol)?|voley|voleyplaya|training|treino|entreno|game|match|jogo|partido|pelada|list|lista|sign ?ups?",
    "(?:mon|tues|wednes|thurs|fri|satur|sun)day|tonight|tomorrow|segunda|terca|quarta|quinta|sexta|sabado|amanha",
    "lunes|martes|miercoles|jueves|viernes|manana",
    "^(?:court|cash|price|team|time|equipe|equipo|where|when|date|location|local|onde|data|hora|donde|lugar|fecha)",
    "pay|payment|cost|each|euros?|dollars|reais|pesos|pix|mb ?way|bizum|venmo|paypal|iban|pagar|pagamento|valor|precio|preco",
    "gym|quadra|ginasio|pavilhao|pabellon|cancha|pista|polideportivo|address|horario|pm|horas",
    "players|spots|jogadores|vagas|jugadores|plazas|bring|please|thanks|everyone|trazer|tragam|traer|traigan|favor|obrigad[oa]|gracias",
    "pessoal|galera|see you",
  ].join("|")})\\b`,
);

/** A remark about payment at the end of an entry; tested against the original text. */
export const PAYMENT_SUFFIX =
  /(?: (?:not |não |nao |no )?(?:paid|unpaid|pago|pagou|pagó|pagad[oa]|pg|ok|pix|cash)){1,3}$/i;

/** An entry that marks a free spot. */
export const PLACEHOLDER = /^(?:x+|free|open|empty|tbd|vag[ao]|livre|libre|vacante|paid|pago|pagado|ok)$/;
