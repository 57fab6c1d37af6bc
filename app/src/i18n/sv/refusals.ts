import type { refusals as english } from '../en/refusals';

export const refusals: typeof english = {
  invalid_input: 'Något du har fyllt i stämmer inte. Kontrollera och försök igen',
  signed_out: 'Du har loggats ut. Logga in igen för att fortsätta',
  admin_only: 'Bara en admin kan göra det här',
  not_found: 'Det här finns inte längre',
  already_done: 'Det är redan gjort',
  key_reused: 'Det här har redan skickats. Kontrollera resultatet innan du försöker igen',
  limit_reached: 'Gränsen på {{limit}} är nådd',
  limit_reached_gyms: 'En kedja kan ha högst {{limit}} gym',
  limit_reached_concepts: 'En kedja kan ha högst {{limit}} koncept',
  limit_reached_staff: 'En kedja kan ha högst {{limit}} konton',
  limit_reached_sessions: 'Ett gym kan ha högst {{limit}} pass',
  limit_reached_closedDays: 'Ett gym kan ha högst {{limit}} stängda dagar',
  limit_reached_timeAway: 'Du kan ha högst {{limit}} frånvaroperioder. Ta bort en först',
  limit_reached_plans: 'Du kan ha högst {{limit}} passupplägg. Ta bort några först',
  limit_reached_planMegabytes:
    'Dina passupplägg rymmer {{limit}} MB text totalt. Ta bort några först',
  limit_reached_events: 'Ett gym kan ha högst {{limit}} kommande evenemang. Ta bort några först',
  too_large: 'Det är större än gränsen på {{megabytes}} MB',
  too_many_requests: 'För många försök. Försök igen om {{wait}}',
  server_error: 'Något gick fel. Försök igen',
  unavailable: 'Inhopp går inte att nå just nu. Försök igen om en stund',

  // Sign-in and account
  wrong_credentials: 'Fel e-post eller lösenord',
  deactivated: 'Ditt konto har inaktiverats. Prata med gymmets admin',
  locked: 'För många misslyckade inloggningar. Försök igen om {{minutes}} min',
  temporary_password_expired: 'Ditt tillfälliga lösenord har gått ut. Be gymmets admin om ett nytt',
  wrong_code: 'Koden är fel eller har redan använts',
  challenge_expired: 'Det tog för lång tid. Logga in igen',
  wrong_reset_code: 'Koden är fel eller gäller inte längre. Kontrollera den eller be om en ny',
  wrong_password: 'Fel lösenord',
  password_too_common: 'Lösenordet är för lätt att gissa. Välj ett annat',
  password_unchanged: 'Välj ett annat lösenord än ditt nuvarande',
  wrong_confirming_code: 'Fel kod. Ange den som din autentiseringsapp visar just nu',
  two_step_already_on: 'Tvåstegsverifiering är redan på',
  two_step_not_on: 'Tvåstegsverifiering är inte på',
  two_step_setup_expired: 'Det tog för lång tid. Börja om från början',
  email_unchanged: 'Det är redan din e-postadress',
  wrong_email_code: 'Koden är fel eller gäller inte längre. Kontrollera den eller be om en ny',
  mail_not_set_up: 'Ditt gym skickar inte mejl från Inhopp. Be gymmets admin om hjälp',
  mail_failed: 'Mejlet gick inte att skicka. Försök igen om en stund',

  // Staff
  setup_code_invalid: 'Startlänken är redan använd eller har gått ut',
  other_gyms_too: 'Bara den som är admin på alla personens gym kan göra det här',
  own_account: 'Ditt eget lösenord och din tvåstegsverifiering ändrar du under Konto',
  email_taken: 'Den e-postadressen hör till ett annat konto',
  invite_used: 'Inbjudan är redan använd: personen har loggat in. Inget har ändrats',
  no_staff_list: 'Ingen person hittades. Ge var och en sin egen rad, med namn och e-postadress',
  gym_in_use: 'Bara ett gym utan pass, evenemang, meddelanden och annan personal kan raderas',
  only_gym:
    'Det här är det enda gym du sköter. Byt namn på det, eller lägg till ett annat innan du raderar det',
  concept_in_use:
    'Ett koncept med pass, passupplägg eller meddelanden kan inte raderas. Arkivera det i stället',
  concept_retired: '{{name}} är arkiverat. Ta först tillbaka det under Gym och koncept',
  name_taken: 'Namnet {{name}} används redan',
  last_admin: 'Utse en annan admin för {{gym}} först',

  // Schedule
  end_before_start: 'Sluttiden måste vara efter starttiden',
  too_long: 'Ett pass kan vara högst 24 timmar',
  time_does_not_exist: 'Klockslaget {{time}} finns inte {{date}}, eftersom klockan ställs om',
  range_reversed: 'Sista dagen kan inte vara före den första',
  range_too_long: 'Perioden kan vara högst {{days}} dagar',
  range_in_past: 'Perioden har redan passerat',
  too_many_sessions: 'Högst {{limit}} pass kan sparas åt gången',
  not_your_session: 'Bara passets instruktör kan göra det här',
  not_qualified: 'Du saknar behörighet för passet',
  own_swap: 'Du kan inte ta ditt eget pass. Dra tillbaka förfrågan i stället',
  already_taken: 'Redan taget av {{name}}',
  already_started: 'Passet har redan börjat',
  not_ended: 'Passet är inte slut än',
  already_settled: 'Någon annan har redan rett ut passet',
  too_many_to_export: 'En fil rymmer högst {{limit}} pass. Välj ett gym eller en kortare period',
  session_cancelled: 'Passet är inställt',
  swap_already_open: 'Det finns redan en vikarieförfrågan för passet',
  not_chosen: 'Förfrågan är ställd till andra kollegor',
  is_a_trade: 'Passet erbjuds som ett byte. Svara på förslaget eller dra tillbaka det i stället',
  cannot_be_asked: 'Någon som du valde kan inte längre ta passet',
  not_their_session: 'Din kollega leder inte längre passet som du valde i utbyte',
  trade_blocked: 'Din kollega kan inte längre ta ditt pass, så inget byttes',
  undo_too_late: 'Det är för sent att ångra. Sök vikarie i stället',
  undo_blocked: 'Din kollega kan inte längre leda passet. Sök vikarie i stället',
  too_many_withdrawals:
    'Du har ändrat dig om det här passet för många gånger idag. Be gymmets admin om hjälp',
  swap_ended: 'Vikarieförfrågan är inte längre öppen',
  overlap: 'Du leder redan ett pass vid den tiden',
  coach_unavailable: 'Instruktören är inte aktiv på gymmet',

  // Timetable import
  unreadable_file: 'Filen gick inte att läsa. Spara den som CSV eller xlsx, utan lösenord',
  no_timetable:
    'Inga pass hittades. Använd en CSV- eller xlsx-fil med dag, tid och koncept på varje rad',
  timetable_is_grid:
    'Filen har dagarna bredvid varandra men inga tider. Skriv dem i första kolumnen eller vid varje pass',
  timetable_is_calendar:
    'Filen är en kalender med numrerade dagar. Skriv hela datum över kolumnerna eller ge varje pass en egen rad',
  timetable_is_mixed:
    'På rad {{line}} börjar ett schema med dagarna bredvid varandra, på samma blad som en lista. Lägg dem på var sitt blad',
  too_many_rows: 'Det är fler än {{limit, number}} rader',
  doubtful_cells:
    'Delar av filen ser ut som pass men används inte. Rätta filen eller kolumnerna, eller hoppa över delarna',
  stray_quote: 'Ett citattecken på rad {{line}} står fel eller avslutas aldrig',
  term_needed: 'Filen har veckodagar, så terminens första och sista dag behövs',
  rows_have_problems:
    'Rad {{line}} har ett problem. Rätta filen eller hoppa över raderna med problem',
  review_outdated: 'Schemat har just ändrats, så inget sparades. Granska det igen',
  too_much_to_export: 'Perioden har över {{limit}} pass. Välj en kortare period eller ett gym',
  too_many_concepts:
    'Högst {{limit}} koncept kan skapas åt gången. Kontrollera vilken kolumn som innehåller konceptet',
  too_much_to_read:
    'Filen innehåller för mycket för att läsas. Kopiera det du behöver till en egen fil',

  // Plans
  plan_deleted: 'Passupplägget är raderat',
  plan_edited: 'Passupplägget har ändrats på en annan enhet och raderades därför inte',

  // Chat
  not_an_image: 'Filen är inte en bild i formatet JPEG, PNG eller WebP',
  not_your_message: 'Du kan bara radera dina egna meddelanden',
  card_still_open: 'En öppen vikarieförfrågan går inte att radera. Dra tillbaka den i stället',
  image_gone: 'Bilden behöver laddas upp igen',
  too_many_pixels: 'Bilden är större än gränsen på {{megapixels}} megapixlar',
};
