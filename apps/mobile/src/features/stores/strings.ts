import { defineStrings } from '@/i18n/define-strings';

export const storesStrings = defineStrings({
  en: {
    title: 'Stores', map: 'Map of the stores', byDistance: 'Nearest first. Your location stays on this device.', byName: 'Sorted by name',
    locationOff: 'Sorted by name. Allow location to see the nearest first.',
    none: 'No stores yet', onNoShelf: 'No store has this book on the shelf', withBook: '“{{title}}” is on the shelf here',
    onShelf_one: 'On the shelf in {{count}} store', onShelf_other: 'On the shelf in {{count}} stores', seeWhich: 'See where',
    nearest: 'Nearest: {{name}}, {{distance}}',
    openUntil: 'Open until {{time}}', opensToday: 'Opens at {{time}}', opensTomorrow: 'Opens tomorrow at {{time}}', opensOn: 'Opens on {{date}} at {{time}}',
    closed: 'Closed', today: 'Today', specialHours: 'holiday', call: 'Call', route: 'Route',
  },
  et: {
    title: 'Kauplused', map: 'Kaupluste kaart', byDistance: 'Lähimad eespool. Sinu asukoht jääb sellesse seadmesse.', byName: 'Nime järgi',
    locationOff: 'Nime järgi. Luba asukoht, et näha lähimaid eespool.',
    none: 'Kauplusi veel pole', onNoShelf: 'Seda raamatut pole üheski kaupluses riiulil', withBook: '„{{title}}“ on riiulil neis kauplustes',
    onShelf_one: 'Riiulil {{count}} kaupluses', onShelf_other: 'Riiulil {{count}} kaupluses', seeWhich: 'Vaata, kus',
    nearest: 'Lähim: {{name}}, {{distance}}',
    openUntil: 'Avatud kuni {{time}}', opensToday: 'Avatakse kell {{time}}', opensTomorrow: 'Avatakse homme kell {{time}}', opensOn: 'Avatakse: {{date}} kell {{time}}',
    closed: 'Suletud', today: 'Täna', specialHours: 'pühade aeg', call: 'Helista', route: 'Teekond',
  },
  ru: {
    title: 'Магазины', map: 'Карта магазинов', byDistance: 'Сначала ближайшие. Геопозиция остаётся на устройстве.', byName: 'По названию',
    locationOff: 'По названию. Разрешите геолокацию, чтобы видеть ближайшие.',
    none: 'Магазинов пока нет', onNoShelf: 'Этой книги нет на полках магазинов', withBook: '«{{title}}» есть в этих магазинах',
    onShelf_one: 'На полке в {{count}} магазине', onShelf_few: 'На полке в {{count}} магазинах', onShelf_many: 'На полке в {{count}} магазинах', onShelf_other: 'На полке в {{count}} магазинах', seeWhich: 'Посмотреть где',
    nearest: 'Ближайший: {{name}}, {{distance}}',
    openUntil: 'Открыто до {{time}}', opensToday: 'Откроется в {{time}}', opensTomorrow: 'Откроется завтра в {{time}}', opensOn: 'Откроется {{date}} в {{time}}',
    closed: 'Закрыто', today: 'Сегодня', specialHours: 'праздник', call: 'Позвонить', route: 'Маршрут',
  },
});
