import type * as en from '../en';

export const recovery: typeof en.recovery = {
  unreadable: {
    title: '数据没能打开',
    message:
      '无法读取手机存储。数据没有被改动或删除，重试或重启手机通常可以解决。',
  },
  damaged: {
    title: '数据没能打开',
    message: '部分数据缺失或已损坏。Afterwant 已将全部数据原样保留。',
  },
  newer: {
    title: '请更新 Afterwant',
    message: '数据由更新的版本保存，更新应用后即可打开。数据没有被改动或删除。',
  },
  stillFailing: '还是没能打开，可以试试下面的办法。',
  export: {
    title: '先留一份副本',
    about:
      '原样导出本机数据和照片，便于日后修复。它不是备份，不能直接用来恢复。',
    start: '导出本机数据',
    running: '正在导出',
    failed: '导出没有完成。请重启手机，确认还有可用空间后重试。',
  },
  startAgain: {
    start: '重新开始',
    title: '清空数据并重新开始？',
    message: '所有记录和照片都会被永久删除。已购内容仍保留在你的商店账户中。',
    confirm: '全部删除',
    failed: '无法写入手机存储，数据没有被删除。',
  },
  saveFailed: {
    title: '改动尚未保存',
    again: '改动仍未保存',
    message: '手机空间可能已满。请清理空间，先不要关闭 Afterwant。',
  },
  crash: {
    title: '出了点问题',
    message: '这个页面没能显示，你的数据都还在。如果反复出现，请先在下方备份。',
    back: '回到首页',
  },
};
