import type { ErrorCode } from "@shared/errors";

const byCode = {
  "error.invalid_input": ["Check what you typed", "Tjek det, du har skrevet"],
  "error.wrong_credentials": ["Wrong credentials", "Forkerte loginoplysninger"],
  "error.wrong_code": ["Wrong code", "Forkert kode"],
  "error.two_factor_required": ["Enter your code first", "Indtast din kode først"],
  "error.session_expired": [
    "Your session has ended. Sign in again.",
    "Din session er udløbet. Log ind igen.",
  ],
  "error.account_inactive": [
    "Account inactive – contact your agency",
    "Kontoen er inaktiv – kontakt dit bureau",
  ],
  "error.forbidden": ["Your account cannot do that", "Det kan din konto ikke"],
  "error.unknown_company": ["Unknown company code", "Ukendt firmakode"],
  "error.not_found": ["It is no longer available", "Det findes ikke længere"],
  "error.overlap": ["Overlaps another entry", "Overlapper en anden registrering"],
  "error.stale": ["It was changed in the meantime", "Det er blevet ændret i mellemtiden"],
  "error.wrong_state": ["It can no longer be changed", "Det kan ikke længere ændres"],
  "error.duplicate_request": [
    "You already have an open request of this kind",
    "Du har allerede en åben anmodning af denne type",
  ],
  "error.too_large": ["The file is larger than 10 MB", "Filen fylder mere end 10 MB"],
  "error.unsupported_type": ["The file must be a JPEG, PNG or PDF", "Filen skal være JPEG, PNG eller PDF"],
  "error.hours_out_of_range": [
    "An entry must be more than 0 and at most 16 hours",
    "En registrering skal være over 0 og højst 16 timer",
  ],
  "error.break_out_of_range": ["A break is 0 to 240 minutes", "En pause er 0 til 240 minutter"],
  "error.date_in_future": ["The date is later than today", "Datoen er senere end i dag"],
  "error.date_outside_order": [
    "The date is outside the assignment's dates",
    "Datoen ligger uden for opgavens periode",
  ],
  "error.assignment_not_active": ["The assignment is not active", "Opgaven er ikke aktiv"],
  "error.dates_reversed": ["The end is before the start", "Slutningen ligger før starten"],
  "error.shift_too_long": ["A shift must last less than 24 hours", "En vagt skal vare under 24 timer"],
  "error.reason_length": ["Give a reason of 3 to 500 characters", "Skriv en begrundelse på 3 til 500 tegn"],
  "error.amount_out_of_range": [
    "The amount must be more than 0 and at most 100,000",
    "Beløbet skal være over 0 og højst 100.000",
  ],
  "error.receipt_required": ["Receipt required", "Kvittering påkrævet"],
  "error.attendance_closed": [
    "Attendance can be reported from the shift's start until 7 days after it",
    "Fremmøde kan meldes fra vagtens start og 7 dage frem",
  ],
  "error.password_length": ["Use 8 to 128 characters", "Brug 8 til 128 tegn"],
  "error.password_common": [
    "That password is too common. Choose another.",
    "Den adgangskode er for almindelig. Vælg en anden.",
  ],
  "error.sms_unavailable": ["SMS codes are not available", "SMS-koder er ikke tilgængelige"],
  "error.unsettled_records": [
    "Some hours or expenses are not settled yet",
    "Nogle timer eller udlæg er ikke afregnet endnu",
  ],
  "error.import_failed": ["Nothing was imported", "Intet blev importeret"],
  "error.too_many_attempts": ["Too many attempts. Try again later.", "For mange forsøg. Prøv igen senere."],
  "error.server_error": ["The server failed", "Serveren fejlede"],
  "error.unavailable": ["The server did not answer", "Serveren svarede ikke"],
  "error.storage_full": [
    "The server has no room for the file. Tell your agency.",
    "Serveren har ikke plads til filen. Sig det til dit bureau.",
  ],
} as const satisfies Record<`error.${ErrorCode}`, unknown>;

export const errors = {
  ...byCode,
  "error.unexpected": ["That did not work on this device", "Det lykkedes ikke på denne enhed"],
  "error.wait_one": ["Too many attempts. Try again in a minute.", "For mange forsøg. Prøv igen om et minut."],
  "error.wait_other": [
    "Too many attempts. Try again in {{count}} minutes.",
    "For mange forsøg. Prøv igen om {{count}} minutter.",
  ],
  "field.required": ["Fill this in", "Udfyld feltet"],
  "field.tooLong": ["The text is too long", "Teksten er for lang"],
  "field.time": ["Type a time such as 07:30", "Skriv et klokkeslæt, fx 07:30"],
  "field.amount": ["Type an amount such as 149.50", "Skriv et beløb, fx 149,50"],
  "field.currency": ["Use three letters, such as DKK", "Brug tre bogstaver, fx DKK"],
  "field.phone": ["Type a number such as +45 20 00 00 00", "Skriv et nummer, fx +45 20 00 00 00"],
  "field.password": ["Wrong password", "Forkert adgangskode"],
} as const;
