export const communityGroups = `
دور عبادة وجمعيات, دور عبادة و جمعيات, دور عبادة, دار عبادة | worship, place of worship, community, gotteshaus, lieu de culte
مسجد, مساجد, (جامع), جوامع, مصلى, مركز إسلامي, صلاة الجمعة, أصلي الجمعة, حسينية | mosque, masjid, moschee, mosquée, cami, moskee, moské, prayer room, gebetsraum
جمعية, جمعيات, جالية, مركز ثقافي, خيرية | association, charity, community centre, verein, kulturzentrum
كنيسة, كنائس | church, kirche, église
`;
