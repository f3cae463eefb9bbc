const MESSAGES: Record<string, string> = {
  '40001': '요청 파라미터가 올바르지 않습니다',
  '40002': '헤더 값이 없거나 올바르지 않습니다',
  '40003': '허용되지 않는 API 버전입니다',
  '40004': '조회 기간이 허용 범위를 넘었습니다',
  '40101': '유효하지 않은 접근토큰입니다',
  '40104': 'API 사용 권한이 없습니다',
  '40105': '전송요구에 포함되지 않은 자산입니다',
  '40106': '전송요구 종료시점이 지났습니다',
  '40301': '올바르지 않은 API 호출입니다',
  '40303': '기관코드를 확인할 수 없습니다',
  '40304': '5년이 지난 정보는 조회할 수 없습니다',
  '40305': '해지된 자산입니다',
  '40401': '존재하지 않는 엔드포인트입니다',
  '40402': '존재하지 않는 자산입니다',
  '40403': '고객 정보가 없습니다',
  '40501': '허용되지 않는 HTTP 메서드입니다',
  '42901': '정기적 전송 주기를 넘어 요청했습니다',
  '50001': '시스템 장애입니다',
  '50008': '시스템 점검 중입니다',
  '50009': '정기적 전송이 가능한 시간이 아닙니다',
};

/** An error of a data API or of the portal: an `rsp_code`, whose first digits are the status. */
export class ApiRefusal extends Error {
  readonly status: number;
  readonly body: Record<string, string>;

  constructor(code: string, detail?: string) {
    const wording = MESSAGES[code] ?? '요청을 처리하지 못했습니다';
    super(detail ? `${wording} (${detail})` : wording);
    this.status = Number(code.slice(0, 3));
    this.body = { rsp_code: code, rsp_msg: this.message };
  }
}

/** An error of the OAuth endpoints, which have no `rsp_code`. */
export class OAuthRefusal extends Error {
  readonly body: Record<string, string>;

  constructor(
    error: string,
    description: string,
    readonly status = 400,
  ) {
    super(description);
    this.body = { error, error_description: description };
  }
}
